// STARTER(session)
export default {};
