export default function TourProvider({ children }) {
  return children;
}
