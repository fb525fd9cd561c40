// STARTER(native)
export default {};
