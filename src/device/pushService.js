// STARTER(notify)
export default {};
