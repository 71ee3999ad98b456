import Banner from "~/components/Banner";

/** Shows nothing without a `message`. */
export default function ErrorBanner({ message, ...props }) {
  if (!message) return null;
  return <Banner tone="danger" role="alert" message={message} testID="error-banner" {...props} />;
}
