import { z } from "zod";
import { RequestError } from "../errors";
import { defineRoute } from "./define-route";

/** `?` matches one character, so menus, table cards and calendar files stay in the browser. */
const APP_PATH_PATTERNS = ["venue", "wine", "event"].map(
  (resource) => `/${resource}/????????-????-????-????-????????????`,
);

export const appLinkRoutes = [
  defineRoute(
    {
      method: "get",
      path: "/.well-known/apple-app-site-association",
      summary: "Get the paths that open in the iOS app",
      access: "public",
      response: z.object({ applinks: z.looseObject({}) }),
    },
    ({ config: { phoneApp } }) => {
      if (!phoneApp?.appleTeamId) throw new RequestError("not_found", "APPLE_TEAM_ID is not set");
      const appIDs = [`${phoneApp.appleTeamId}.${phoneApp.id}`];
      const components = APP_PATH_PATTERNS.map((pattern) => ({ "/": pattern }));
      return { applinks: { details: [{ appIDs, components }] } };
    },
  ),
  defineRoute(
    {
      method: "get",
      path: "/.well-known/assetlinks.json",
      summary: "Get the statement that lets the Android app open links",
      access: "public",
      response: z.array(z.object({ relation: z.array(z.string()), target: z.looseObject({}) })),
    },
    ({ config: { phoneApp } }) => {
      if (!phoneApp?.androidCertificateFingerprints) {
        throw new RequestError("not_found", "ANDROID_CERTIFICATE_FINGERPRINTS is not set");
      }
      const target = {
        namespace: "android_app",
        package_name: phoneApp.id,
        sha256_cert_fingerprints: phoneApp.androidCertificateFingerprints,
      };
      return [{ relation: ["delegate_permission/common.handle_all_urls"], target }];
    },
  ),
];
