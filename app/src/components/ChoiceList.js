import Card from "~/components/Card";
import Icon from "~/components/Icon";
import Row from "~/components/Row";

/** One of `choices`, each `{ value, label, detail? }`. A row's test ID is `<testID>-<value>`. */
export default function ChoiceList({ label, choices, value, onChange, testID }) {
  return (
    <Card rows role="radiogroup" aria-label={label} testID={testID}>
      {choices.map((choice) => {
        const chosen = choice.value === value;
        return (
          <Row
            key={choice.value}
            role="radio"
            aria-checked={chosen}
            title={choice.label}
            detail={choice.detail}
            onPress={() => onChange(choice.value)}
            trailing={
              <Icon
                name={chosen ? "radiobox-marked" : "radiobox-blank"}
                tone={chosen ? "primary" : "outline"}
                size={28}
              />
            }
            testID={testID && `${testID}-${choice.value}`}
          />
        );
      })}
    </Card>
  );
}
