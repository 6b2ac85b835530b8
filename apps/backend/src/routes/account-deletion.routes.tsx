/** @jsxImportSource hono/jsx */
import { requestCodeSchema, verifyCodeSchema } from "@decivino/validators";
import type { JSX } from "hono/jsx/jsx-runtime";
import { z } from "zod";
import { deleteAccountByCode } from "../controllers/account.controller";
import { requestSignInCode } from "../controllers/sign-in.controller";
import type { BackendDependencies } from "../dependencies";
import { RequestError } from "../errors";
import type { AppContext } from "../http/app-context";
import { getErrorResponseOptions } from "../http/responses";
import { parseInput } from "../http/request-input";
import { DeletionCodePage } from "../pages/DeletionCodePage";
import { DeletionEmailPage } from "../pages/DeletionEmailPage";
import { DeletionResultPage } from "../pages/DeletionResultPage";
import { readPageRequest } from "../pages/page-context";
import { createPageResponse } from "../pages/page-response";
import { definePageRoute, PAGE_RESPONSES } from "./define-page-route";
import { defineRoute } from "./define-route";

/** Accepts any text, so that an invalid value is shown again in its form. */
const deletionFormSchema = z.object({ email: z.string(), code: z.string().optional() });

async function submitDeletionForm(
  dependencies: BackendDependencies,
  context: AppContext,
  form: z.output<typeof deletionFormSchema>,
): Promise<JSX.Element> {
  const { client } = context.var;
  if (form.code === undefined) {
    const input = parseInput(requestCodeSchema, {
      ...form,
      language: readPageRequest(context).language,
    });
    await requestSignInCode(dependencies, input, client);
    return <DeletionCodePage email={input.email} />;
  }
  const input = parseInput(verifyCodeSchema, form);
  const wasDeleted = await deleteAccountByCode(dependencies, input, client.address);
  return <DeletionResultPage email={input.email} wasDeleted={wasDeleted} />;
}

export const accountDeletionRoutes = [
  definePageRoute({ path: "/account-deletion", summary: "Get the account deletion form" }, () => (
    <DeletionEmailPage />
  )),
  defineRoute(
    {
      method: "post",
      path: "/account-deletion",
      summary: "Send a code by e-mail or, given that code, delete the account",
      access: "public",
      body: deletionFormSchema,
      bodyMediaType: "application/x-www-form-urlencoded",
      customResponses: PAGE_RESPONSES,
    },
    async (dependencies, { context, body }) => {
      try {
        return createPageResponse(context, await submitDeletionForm(dependencies, context, body));
      } catch (error) {
        if (!(error instanceof RequestError)) throw error;

        const options = getErrorResponseOptions(error);
        if (options.status >= 500) dependencies.logger.error({ error }, "request failed");
        const FormPage = body.code === undefined ? DeletionEmailPage : DeletionCodePage;
        return createPageResponse(
          context,
          <FormPage email={body.email} errorCode={error.code} />,
          options,
        );
      }
    },
  ),
];
