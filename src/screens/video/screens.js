// STARTER(video)
export default {};
