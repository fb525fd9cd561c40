// STARTER(kit)
export default function Gradient() {
  return null;
}
