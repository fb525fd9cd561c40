// STARTER(calendar)
export default {};
