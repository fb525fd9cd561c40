// STARTER(lead)
export default {};
