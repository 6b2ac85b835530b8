export { PublicPageRedirect as default } from "~/components/shell/PublicPageRedirect";
