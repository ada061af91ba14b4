// Replaces every Lucide icon. Icons are hidden from queries, and their SVG elements would be a third of the rendered tree.
export default function IconMock() {
  return null;
}
