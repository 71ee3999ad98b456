import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import Banner from "~/components/Banner";
import Button from "~/components/Button";
import FooterNote from "~/components/FooterNote";
import Screen from "~/components/Screen";
import SubmitButton from "~/components/SubmitButton";
import Text from "~/components/Text";
import useAction from "~/hooks/useAction";
import { whenOnScreen } from "~/lib/foreground";
import { logUnexpected } from "~/lib/logger";
import { openNfcSettings, readNfcStatus, stopScanning } from "~/nfc/reader";
import { setUpTag, testTag } from "~/nfc/tags";
import Steps from "~/scenes/HandsFree/Steps";
import TokenList from "~/scenes/HandsFree/TokenList";

const TONES = { written: "safe", ours: "safe", failed: "danger" };

function TagButtons() {
  const { t } = useTranslation();
  const [result, setResult] = useState(null);
  const scan = useAction(async (work) => {
    setResult(null);
    setResult(await work());
  });
  useEffect(() => () => void stopScanning(), []);

  if (scan.busy) {
    return (
      <>
        <Banner icon="nfc" role="alert" message={t("handsFree.nfc.hold")} testID="nfc-hold" />
        <Button
          kind="secondary"
          label={t("common.cancel")}
          onPress={stopScanning}
          testID="nfc-cancel"
        />
      </>
    );
  }
  return (
    <>
      {result && (
        <FooterNote>
          <Banner
            tone={TONES[result] ?? "caution"}
            role="alert"
            message={t(`handsFree.nfc.results.${result}`)}
            testID="nfc-result"
          />
        </FooterNote>
      )}
      <SubmitButton
        form={scan}
        icon="nfc"
        label={t("handsFree.nfc.write")}
        onPress={() => scan.run(setUpTag)}
        testID="nfc-write"
      />
      <Button
        kind="quiet"
        label={t("handsFree.nfc.test")}
        onPress={() => scan.run(testTag)}
        testID="nfc-test"
      />
    </>
  );
}

export default function NfcGuide() {
  const { t } = useTranslation();
  const [status, setStatus] = useState(null);
  useEffect(
    () =>
      whenOnScreen(() => readNfcStatus().then(setStatus, (error) => logUnexpected(error, "tags"))),
    [],
  );

  const turnOn = { label: t("handsFree.nfc.openSettings"), onPress: () => openNfcSettings() };
  return (
    <Screen testID="nfc-screen" footer={status === "ready" && <TagButtons />}>
      {status && status !== "ready" && (
        <Banner
          tone="caution"
          message={t(`handsFree.nfc.status.${status}`)}
          action={status === "off" && turnOn}
          testID="nfc-status"
        />
      )}
      <Text>{t("handsFree.nfc.intro")}</Text>
      <TokenList source="nfc" />
      <Steps textKey="handsFree.nfc.how" />
      <Banner message={t("handsFree.nfc.caution")} />
    </Screen>
  );
}
