// STARTER(recorder)
export default {};
