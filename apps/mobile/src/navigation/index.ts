export { useGoBack, useNavigation, useOpenTab, useParams, useSignInExtra } from "./hooks";
export type { ParamsIn, ParamsOf, ScreenName } from "./params";
