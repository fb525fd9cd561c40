// STARTER(messages)
export default () => ({});
