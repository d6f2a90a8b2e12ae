import { SCORED_DEFECT_KEYS } from '@/domain/condition/defects';
import { suggestGrade } from '@/domain/condition/grading';
import { setDraftItemFields } from '@/domain/editor/draftUpdates';
import { applyPhotoRotation, putPhoto, removePhoto } from '@/domain/photos/photoUpdates';
import { setConditionFields } from '@/domain/records/recordUpdates';
import { discardDraft, loadDraft, saveDraft } from '@/services/draftService';
import { deleteItems, updateItem } from '@/services/itemService';
import { createPhotoFile } from '@/services/photos/photoFileService';
import {
  createCitation,
  createCitationLink,
  createPhoto,
  createProvenanceEntry,
} from '@test/fixtures/records';

import type { CollectionModel, ExpectedItem } from './collectionModel';

/** `choice` is a random integer. Each operation changes the model only after its save resolves. */
interface OperationInput {
  model: CollectionModel;
  itemId: string;
  expected: ExpectedItem;
  choice: number;
}

async function takePhoto({ device }: CollectionModel) {
  return createPhoto({
    role: 'detail',
    ...(await createPhotoFile(device, 'file:///cache/camera.jpg')),
  });
}

async function startDraftWithPhoto(model: CollectionModel, itemId: string) {
  const { draft } = await loadDraft(model.device, itemId);
  const photo = await takePhoto(model);
  const draftWithPhoto = { ...draft, record: putPhoto(photo)(draft.record) };
  await model.device.repositories.drafts.putDraft(draftWithPhoto);
  return { draft: draftWithPhoto, photo };
}

async function choosePhoto({ model, itemId, choice }: OperationInput) {
  const { photos } = await model.device.repositories.items.getRecord(itemId);
  return photos[choice % photos.length];
}

export async function createItem(model: CollectionModel, choice: number) {
  const itemId = model.device.generateId();
  const title = `Sheet ${choice}`;
  const { draft, photo } = await startDraftWithPhoto(model, itemId);
  await saveDraft(
    model.device,
    setDraftItemFields({ title, dateKind: 'year', yearFrom: 1650, century: 17, unsigned: true })(
      draft,
    ),
  );
  model.items.set(itemId, {
    title,
    publisher: null,
    grade: null,
    photoIds: [photo.id],
    sources: [],
    citationIds: [],
  });
}

export const ITEM_OPERATIONS: Record<string, (input: OperationInput) => Promise<void>> = {
  async editItem({ model, itemId, expected, choice }) {
    const fields = { title: `Edited ${choice}`, publisher: choice % 4 ? 'Plantin' : null };
    await discardDraft(model.device, itemId);
    const { draft } = await loadDraft(model.device, itemId);
    await saveDraft(model.device, setDraftItemFields(fields)(draft));
    Object.assign(expected, fields);
  },

  async abandonDraft({ model, itemId }) {
    await startDraftWithPhoto(model, itemId);
  },

  async discardDrafts({ model }) {
    for (const draft of await model.device.repositories.drafts.listDrafts()) {
      await discardDraft(model.device, draft.record.item.id);
    }
  },

  async addPhoto({ model, itemId, expected }) {
    const photo = await takePhoto(model);
    await updateItem(model.device, itemId, putPhoto(photo));
    expected.photoIds.push(photo.id);
  },

  async rotatePhoto(input) {
    const { device } = input.model;
    const photo = await choosePhoto(input);
    if (!photo) return;
    const file = await createPhotoFile(device, device.photoStorage.getUri(photo.fileName), {
      rotationDegrees: 90,
    });
    await updateItem(device, input.itemId, applyPhotoRotation(photo, file));
  },

  async deletePhoto(input) {
    const photo = await choosePhoto(input);
    if (!photo) return;
    await updateItem(input.model.device, input.itemId, removePhoto(photo));
    input.expected.photoIds = input.expected.photoIds.filter((id) => id !== photo.id);
  },

  async gradeItem({ model, itemId, expected, choice }) {
    const defects = SCORED_DEFECT_KEYS.slice(0, choice % SCORED_DEFECT_KEYS.length);
    const grade = suggestGrade(defects);
    await updateItem(
      model.device,
      itemId,
      setConditionFields({ defects, suggestedGrade: grade, finalGrade: grade }),
    );
    expected.grade = grade;
  },

  async addProvenance({ model, itemId, expected, choice }) {
    const entry = createProvenanceEntry({ source: `Dealer ${choice}` });
    await updateItem(model.device, itemId, (record) => ({
      ...record,
      provenanceEntries: [...record.provenanceEntries, entry],
    }));
    expected.sources.push(entry.source);
  },

  async reorderProvenance({ model, itemId, expected }) {
    await updateItem(model.device, itemId, (record) => ({
      ...record,
      provenanceEntries: [...record.provenanceEntries].reverse(),
    }));
    expected.sources.reverse();
  },

  async linkCitation({ model, itemId, expected }) {
    const unlinkedId = model.citationIds.find((id) => !expected.citationIds.includes(id));
    const citation = createCitation({
      id: unlinkedId ?? model.device.generateId(),
      catalogueNo: '122',
    });
    await model.device.repositories.citations.putCitation(citation);
    if (!unlinkedId) model.citationIds.push(citation.id);
    await updateItem(model.device, itemId, (record) => ({
      ...record,
      citationLinks: [...record.citationLinks, createCitationLink(citation)],
    }));
    expected.citationIds.push(citation.id);
  },

  async deleteCitation({ model, expected }) {
    const [citationId] = expected.citationIds;
    if (!citationId) return;
    await model.device.repositories.citations.deleteCitation(citationId);
    for (const holder of [model, ...model.items.values()]) {
      holder.citationIds = holder.citationIds.filter((id) => id !== citationId);
    }
  },

  async deleteItem({ model, itemId }) {
    await deleteItems(model.device, [itemId]);
    model.items.delete(itemId);
  },
};
