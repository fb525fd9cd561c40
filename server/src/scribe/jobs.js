// STARTER(scribe)
export const schedule = [];
export default () => ({});
