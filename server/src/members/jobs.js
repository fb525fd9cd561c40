// STARTER(kit)
export default () => ({});
