import { createPersistedStore } from '../../services/persistedStore';

const NO_PERSON_IDS = [];

/** The count in progress on this phone: `personIds` are back on the bus of trip `activityId`. */
const useHeadcountStore = createPersistedStore('headcount', {
  activityId: null,
  personIds: NO_PERSON_IDS,
});

const selectCountedIds = (state, activityId) =>
  state.activityId === activityId ? state.personIds : NO_PERSON_IDS;

export function useCountedIds(activityId) {
  return useHeadcountStore((state) => selectCountedIds(state, activityId));
}

export function setCounted(activityId, personId, isCounted) {
  useHeadcountStore.setState((state) => {
    const otherIds = selectCountedIds(state, activityId).filter((id) => id !== personId);
    return { activityId, personIds: isCounted ? [...otherIds, personId] : otherIds };
  });
}

export function resetHeadcount() {
  useHeadcountStore.setState({ activityId: null, personIds: NO_PERSON_IDS });
}
