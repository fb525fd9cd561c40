// STARTER(notify)
export default () => ({});
