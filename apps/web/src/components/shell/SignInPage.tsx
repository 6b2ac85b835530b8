import { useEffect, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SignInFlow } from "@/components/auth/SignInFlow";
import { BarIllustration } from "@/components/onboarding/BarIllustration";
import { ONBOARDING_COLORS } from "@/lib/illustration-style";
import { LANGUAGE_CHOICES } from "@/lib/languages";
import { setLanguage, useLanguage } from "@/stores/preferences-store";
import { useCurrentUser } from "@/stores/session-store";
import { closeSignInPrompt } from "@/stores/sign-in-prompt-store";
import { useSessionPersistenceStore } from "~/browser/session-persistence";
import "./sign-in-page.css";

export function SignInPage(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const hasUser = useCurrentUser() !== null;
  const isRemembered = useSessionPersistenceStore((state) => state.isRemembered);

  useEffect(() => {
    if (!hasUser) document.title = t("auth.email.title");
  }, [hasUser, t]);

  return (
    <main className="layer sign-in-page">
      <section style={{ background: ONBOARDING_COLORS.background, color: ONBOARDING_COLORS.glass }}>
        <h2>{t("browser.signIn.headline")}</h2>
        <p>{t("browser.signIn.message")}</p>
        <div>
          <BarIllustration />
        </div>
      </section>
      <div>
        <div className="sign-in-flow">
          <SignInFlow onClose={hasUser ? closeSignInPrompt : undefined}>
            <label>
              <input
                type="checkbox"
                checked={isRemembered}
                onChange={({ target }) =>
                  useSessionPersistenceStore.setState({ isRemembered: target.checked })
                }
              />
              {t("browser.signIn.remember")}
            </label>
          </SignInFlow>
        </div>
        <div className="languages" role="group" aria-label={t("profile.language")}>
          {LANGUAGE_CHOICES.map(({ value, label }) => (
            <button
              key={value}
              lang={value}
              aria-pressed={value === language}
              onClick={() => setLanguage(value)}
            >
              {label}
            </button>
          ))}
        </div>
      </div>
    </main>
  );
}
