import { MAX_LENGTH } from "@living-alone/rules/limits";
import { countCharacters, tidyParagraphs } from "@living-alone/rules/text";
import { memo } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import FormField from "~/components/FormField";
import Text from "~/components/Text";
import { SPACE } from "~/theme";

function Counter({ control }) {
  const { t } = useTranslation();
  const text = useWatch({ control, name: "body" });
  const [used, limit] = [countCharacters(tidyParagraphs(text)), MAX_LENGTH.memoBody];
  const figures = { used: used.toLocaleString("en"), limit: limit.toLocaleString("en") };
  return (
    <Text
      variant="caption"
      tone={used > limit ? "danger" : "muted"}
      style={styles.counter}
      testID="memo-counter"
    >
      {t(used > limit ? "memos.editor.over" : "memos.editor.counter", figures)}
    </Text>
  );
}

function TextFields({ control, setFocus, idea }) {
  const { t } = useTranslation();
  return (
    <>
      <FormField
        control={control}
        name="title"
        label={t("memos.editor.name")}
        autoComplete="off"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus("body")}
        testID="memo-title"
      />
      <View>
        <FormField
          control={control}
          name="body"
          label={t("memos.editor.body")}
          placeholder={idea && t(`memos.ideas.${idea}.prompt`)}
          autoComplete="off"
          multiline
          style={styles.body}
          testID="memo-body"
        />
        <Counter control={control} />
      </View>
    </>
  );
}

// A long text is slow to draw again, and the rest of the form changes without it.
export default memo(TextFields);

const styles = StyleSheet.create({
  body: { minHeight: 200, maxHeight: 320 },
  counter: { textAlign: "right", paddingTop: SPACE.xs },
});
