// STARTER(billing)
export default () => ({});
