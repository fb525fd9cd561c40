// STARTER(video)
export const schedule = [];
export default () => ({});
