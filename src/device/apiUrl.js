// STARTER(native)
export default '';
