import { useTranslation } from "react-i18next";
import ErrorBoundary from "react-native-error-boundary";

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

/** Keeps a crash in `children` from taking the check-in button with it. */
export default function CrashGuard({ children }) {
  return (
    <ErrorBoundary FallbackComponent={Crashed} onError={(error) => reportError(error, "screen")}>
      {children}
    </ErrorBoundary>
  );
}
