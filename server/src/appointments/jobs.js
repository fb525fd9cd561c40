// STARTER(calendar)
export default () => ({});
