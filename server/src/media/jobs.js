// STARTER(messages)
export const schedule = [];
export default () => ({});
