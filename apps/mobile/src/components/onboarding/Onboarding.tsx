import { useState, type ReactElement } from "react";
import { completeOnboarding } from "@/stores/preferences-store";
import { LocationStep } from "./LocationStep";
import { WelcomeStep } from "./WelcomeStep";

export function Onboarding(): ReactElement {
  const [hasConfirmedAge, setHasConfirmedAge] = useState(false);

  return hasConfirmedAge ? (
    <LocationStep onComplete={completeOnboarding} />
  ) : (
    <WelcomeStep onConfirmAge={() => setHasConfirmedAge(true)} />
  );
}
