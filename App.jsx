// STARTER(session)
export default function App() {
  return null;
}
