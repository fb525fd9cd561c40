// STARTER(messages)
export default {};
