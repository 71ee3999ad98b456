import { useTranslation } from "react-i18next";

import Card from "~/components/Card";
import Heading from "~/components/Heading";
import Row from "~/components/Row";
import Screen from "~/components/Screen";
import SubmitButton from "~/components/SubmitButton";
import useAction from "~/hooks/useAction";
import { deleteAccount } from "~/stores/account";
import { confirm } from "~/stores/feedback";
import { useUser } from "~/stores/user";

const EFFECTS = { monitoring: "shield-off-outline", server: "cloud-outline", device: "cellphone" };

export default function DeleteAccount() {
  const { t } = useTranslation();
  const email = useUser((user) => user.me.email);
  const deletion = useAction(async () => {
    const agreed = await confirm({
      title: t("settings.delete.question"),
      message: t("settings.delete.final", { email }),
      confirmLabel: t("settings.delete.confirm"),
      destructive: true,
    });
    if (agreed) await deleteAccount();
  });

  const footer = (
    <SubmitButton
      form={deletion}
      errorTitle={t("settings.delete.failed")}
      kind="danger"
      icon="delete-outline"
      label={t("settings.delete.title")}
      testID="delete-account"
    />
  );
  return (
    <Screen testID="delete-screen" footer={footer}>
      <Heading variant="title">{t("settings.delete.heading")}</Heading>
      <Card rows>
        {Object.entries(EFFECTS).map(([effect, icon]) => (
          <Row
            key={effect}
            icon={icon}
            title={t(`settings.delete.effects.${effect}.title`)}
            detail={t(`settings.delete.effects.${effect}.detail`)}
          />
        ))}
      </Card>
    </Screen>
  );
}
