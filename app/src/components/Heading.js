import Text from "~/components/Text";

/** The header bar is level 1. */
export default function Heading({ level = 2, variant = "heading", ...props }) {
  return <Text role="heading" aria-level={level} variant={variant} {...props} />;
}
