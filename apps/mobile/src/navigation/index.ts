export { useGoBack, useNavigation, useOpenTab, useParams, useSignInExtra } from "./hooks";
export type { ParamsOf, ScreenName } from "./params";
