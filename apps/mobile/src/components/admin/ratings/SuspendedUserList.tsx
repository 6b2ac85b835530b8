import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { QueueList } from "@/components/admin/QueueList";
import { WriteButton } from "@/components/kit/controls/WriteButton";
import { SurfaceCard } from "@/components/kit/primitives/SurfaceCard";
import { CardHeader } from "@/components/operator/CardHeader";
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
          <CardHeader
            title={user.displayName ?? t("vocabulary.anonymousAuthor")}
            titleVariant="titleSmall"
            details={[user.email]}
          />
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
