// STARTER(billing)
export default {};
