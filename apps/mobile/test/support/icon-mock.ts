// Replaces every Lucide icon. Queries ignore icons, and rendering their SVG elements slows every screen test.
export default function IconMock() {
  return null;
}
