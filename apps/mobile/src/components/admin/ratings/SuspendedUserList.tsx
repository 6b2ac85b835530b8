import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "react-native-paper";
import { QueueList } from "@/components/admin/QueueList";
import { WriteButton } from "@/components/kit/controls/WriteButton";
import { SecondaryText } from "@/components/kit/primitives/SecondaryText";
import { SurfaceCard } from "@/components/kit/primitives/SurfaceCard";
import { useSuspendedUsersQuery } from "@/hooks/admin/use-admin-queries";
import { useToggleSuspensionMutation } from "@/hooks/admin/use-suspension-action";

type SuspendedUserListProps = { emptyMessage: ReactElement };

export function SuspendedUserList({ emptyMessage }: SuspendedUserListProps): ReactElement {
  const { t } = useTranslation();
  const usersQuery = useSuspendedUsersQuery();
  const { mutate, isPending, variables } = useToggleSuspensionMutation();

  return (
    <QueueList
      query={usersQuery}
      renderCard={(user) => (
        <SurfaceCard>
          <View>
            <Text variant="titleSmall">{user.displayName ?? t("vocabulary.anonymousAuthor")}</Text>
            <SecondaryText variant="bodySmall">{user.email}</SecondaryText>
          </View>
          <WriteButton
            mode="tonal"
            label={t("admin.users.reinstate")}
            isPending={isPending && variables.id === user.id}
            onPress={() => mutate(user)}
          />
        </SurfaceCard>
      )}
      emptyMessage={emptyMessage}
    />
  );
}
