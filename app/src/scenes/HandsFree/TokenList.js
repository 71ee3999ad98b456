import { fromIso } from "@living-alone/rules/time";
import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import Card from "~/components/Card";
import ErrorBanner from "~/components/ErrorBanner";
import Row from "~/components/Row";
import Section from "~/components/Section";
import useAction from "~/hooks/useAction";
import { formatWhen } from "~/i18n/format";
import { confirm, showToast } from "~/stores/feedback";
import { refreshTokens, revokeToken, useHandsFree } from "~/stores/handsFree";
import { useUser } from "~/stores/user";

const GUIDES = { shortcut: "voice", nfc: "nfc" };

/** The account's shortcuts or tags, each with its last use and a way to turn it off. */
export default function TokenList({ source }) {
  const { t } = useTranslation();
  const tokens = useHandsFree((store) => store.tokens)?.filter((one) => one.source === source);
  const lastCheckInAt = useUser(({ me }) => me.lastCheckInAt);
  const words = `handsFree.${GUIDES[source]}`;

  const refresh = useAction(refreshTokens);
  const onCheckIn = useEffectEvent(refresh.run);
  useEffect(() => {
    onCheckIn();
  }, [lastCheckInAt]);

  const revoke = useAction(async (id) => {
    const agreed = await confirm({
      title: t(`${words}.revokeQuestion`),
      message: t(`${words}.revokeMessage`),
      confirmLabel: t("handsFree.tokens.revoke"),
      destructive: true,
    });
    if (!agreed) return;
    await revokeToken(id);
    showToast(t("handsFree.tokens.revoked"));
  });

  function rowOf({ id, createdAt, lastUsedAt }) {
    const made = { when: formatWhen(fromIso(createdAt)) };
    const used = lastUsedAt
      ? t("handsFree.tokens.lastUsed", { when: formatWhen(fromIso(lastUsedAt)) })
      : t("handsFree.tokens.neverUsed");
    const button = (
      <Button
        kind="quietDanger"
        label={t("handsFree.tokens.revoke")}
        aria-label={t("handsFree.tokens.revokeLabel", made)}
        onPress={() => revoke.run(id)}
        style={BESIDE_TEXT}
        testID="token-revoke"
      />
    );
    const title = t("handsFree.tokens.made", made);
    return <Row key={id} title={title} detail={used} trailing={button} testID="token-row" />;
  }

  return (
    <>
      <ErrorBanner
        message={refresh.error}
        action={{ label: t("common.tryAgain"), onPress: refresh.run }}
      />
      {tokens?.length > 0 && (
        <Section title={t(`${words}.list`)}>
          <Card rows>{tokens.map(rowOf)}</Card>
          <ErrorBanner message={revoke.error} />
        </Section>
      )}
    </>
  );
}

const BESIDE_TEXT = { paddingHorizontal: 0, minWidth: 48, maxWidth: "40%" };
