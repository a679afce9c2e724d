import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useDispatch } from "react-redux";

import { ROUTES } from "../constants/routes";
import { ignoreError } from "../context/store/promises";
import { recoverPickedPhotos } from "../context/store/thunks/photos";

/** Reopens the thread whose camera or photo library was open when Android ended the process. */
export function usePhotoRecovery() {
  const dispatch = useDispatch();
  const navigation = useNavigation();

  useEffect(() => {
    dispatch(recoverPickedPhotos()).then((threadId) => {
      if (threadId) navigation.push(ROUTES.THREAD, { threadId });
    }, ignoreError);
  }, [dispatch, navigation]);
}
