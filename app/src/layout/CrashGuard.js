import { useTranslation } from "react-i18next";
import ErrorBoundary from "react-native-error-boundary";

import Header from "~/components/Header";
import { reportError } from "~/crashReports";
import Fallback from "~/scenes/Fallback";

function Crashed({ resetError }) {
  const { t } = useTranslation();
  return (
    <Fallback
      icon="alert-circle-outline"
      title={t("common.crashed.title")}
      message={t("common.crashed.message")}
      onRetry={resetError}
      testID="crashed-screen"
    />
  );
}

function CrashedWithHeader(props) {
  const { t } = useTranslation();
  return (
    <>
      <Header title={t("common.appName")} />
      <Crashed {...props} />
    </>
  );
}

/** Keeps a crash in `children` from taking the check-in button with it. `root` is above any header. */
export default function CrashGuard({ root, children }) {
  return (
    <ErrorBoundary
      FallbackComponent={root ? CrashedWithHeader : Crashed}
      onError={(error) => reportError(error, "screen")}
    >
      {children}
    </ErrorBoundary>
  );
}
