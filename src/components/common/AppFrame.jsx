// STARTER(kit)
export default function AppFrame({ children }) {
  return children;
}
