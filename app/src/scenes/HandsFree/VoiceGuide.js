import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";

import Screen from "~/components/Screen";
import SubmitButton from "~/components/SubmitButton";
import Text from "~/components/Text";
import useAction from "~/hooks/useAction";
import Steps from "~/scenes/HandsFree/Steps";
import TokenList from "~/scenes/HandsFree/TokenList";
import VoiceRequest from "~/scenes/HandsFree/VoiceRequest";
import { issueToken, useHandsFree } from "~/stores/handsFree";

export default function VoiceGuide() {
  const { t } = useTranslation();
  const [issued, setIssued] = useState(null);
  const live = useHandsFree(({ tokens }) => tokens?.some(({ id }) => id === issued?.id));
  const make = useAction(async () => setIssued(await issueToken("shortcut")));

  const footer = !live && (
    <SubmitButton
      form={make}
      icon="key-outline"
      label={t("handsFree.voice.make")}
      testID="voice-make"
    />
  );
  return (
    <Screen news={issued?.id} testID="voice-screen" footer={footer}>
      {live ? <VoiceRequest {...issued} /> : <Text>{t("handsFree.voice.intro")}</Text>}
      <TokenList source="shortcut" />
      {Platform.OS !== "android" && <Steps textKey="handsFree.voice.siri" icon="apple" />}
      {Platform.OS !== "ios" && <Steps textKey="handsFree.voice.android" icon="android" />}
    </Screen>
  );
}
