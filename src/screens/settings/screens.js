// STARTER(kit)
export default {};
