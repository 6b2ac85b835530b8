import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text } from "react-native-paper";
import { DispenserIllustration } from "@/components/about/DispenserIllustration";
import { ListingIllustration } from "@/components/about/ListingIllustration";
import { OxidationIllustration } from "@/components/about/OxidationIllustration";
import { PreservationIllustration } from "@/components/about/PreservationIllustration";
import { TemperatureChart } from "@/components/about/TemperatureChart";
import { TopicCard } from "@/components/about/TopicCard";
import { CoverScreen } from "@/components/kit/layout/CoverScreen";
import { ScrollContent } from "@/components/kit/layout/ScrollContent";
import { Notice } from "@/components/kit/status/Notice";
import { LIMITED_FONT_SCALE } from "@/lib/theme";

export default function AboutSystemScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <CoverScreen title={t("about.title")} picture={<DispenserIllustration />}>
      {(cover, scrollProps) => (
        <ScrollContent {...scrollProps}>
          {cover}
          <Text role="heading" variant="headlineLarge" maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
            {t("about.title")}
          </Text>
          <Text variant="bodyLarge">{t("about.introduction")}</Text>
          <TopicCard
            title={t("about.oxygen.title")}
            text={t("about.oxygen.text")}
            illustration={<OxidationIllustration />}
            captions={[1, 3, 7].map((day) => t("about.oxygen.day", { day }))}
          />
          {(["still", "sparkling"] as const).map((topic) => (
            <TopicCard
              key={topic}
              title={t(`about.${topic}.title`)}
              text={t(`about.${topic}.text`)}
              illustration={<PreservationIllustration isSparkling={topic === "sparkling"} />}
              captions={[
                t(`about.${topic}.gas`),
                t(`about.${topic}.bottle`),
                t(`about.${topic}.glass`),
              ]}
            />
          ))}
          <TopicCard title={t("about.temperature.title")} text={t("about.temperature.text")}>
            <TemperatureChart />
          </TopicCard>
          <TopicCard
            title={t("about.listing.title")}
            text={t("about.listing.text")}
            illustration={<ListingIllustration />}
          />
          <Notice message={t("vocabulary.responsibleDrinking")} />
        </ScrollContent>
      )}
    </CoverScreen>
  );
}
