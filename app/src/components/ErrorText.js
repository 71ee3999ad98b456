import Text from "~/components/Text";
import useSpoken from "~/components/useSpoken";

/** What is wrong with the field or row above it. */
export default function ErrorText({ message, ...props }) {
  useSpoken(message);
  return (
    <Text tone="danger" role="alert" {...props}>
      {message}
    </Text>
  );
}
