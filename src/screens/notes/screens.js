// STARTER(notes)
export default {};
