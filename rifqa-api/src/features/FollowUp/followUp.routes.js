import { followUpChangesSchema, followUpSchema, followUpsQuerySchema } from 'rifqa-core/FollowUp';
import { toPage, toSinglePage } from '../../utils/pagination.js';
import { requireFound } from '../../utils/requireFound.js';
import {
  deleteNote,
  listStudentsNeedingAttention,
  loadStudentProfile,
  updateNote,
} from './followUp.service.js';
import { insertNote, selectNote, selectNotes } from './notes.queries.js';

export function createFollowUpRoutes() {
  return [
    {
      method: 'GET',
      path: '/follow-ups',
      summary: 'List follow-up notes, newest first',
      permission: 'followUpStudents',
      query: followUpsQuerySchema,
      handle: async (context, { query }) =>
        toPage(await selectNotes(context.database, context, query)),
    },
    {
      method: 'POST',
      path: '/follow-ups',
      summary: 'Add a follow-up note about a student',
      permission: 'followUpStudents',
      body: followUpSchema,
      status: 201,
      handle: async (context, { body }) =>
        requireFound(await insertNote(context.database, context, body)),
    },
    {
      method: 'GET',
      path: '/follow-ups/:followUpId',
      summary: 'Read a follow-up note',
      permission: 'followUpStudents',
      handle: async (context, { params }) =>
        requireFound(await selectNote(context.database, context, params.followUpId)),
    },
    {
      method: 'PATCH',
      path: '/follow-ups/:followUpId',
      summary: 'Edit, close or reopen a follow-up note',
      permission: 'followUpStudents',
      body: followUpChangesSchema,
      handle: (context, { params, body }) => updateNote(context, params.followUpId, body),
    },
    {
      method: 'DELETE',
      path: '/follow-ups/:followUpId',
      summary: 'Delete a follow-up note',
      permission: 'followUpStudents',
      handle: (context, { params }) => deleteNote(context, params.followUpId),
    },
    {
      method: 'GET',
      path: '/students/needing-attention',
      summary: 'List students absent three times running or unrewarded for two weeks',
      permission: 'followUpStudents',
      handle: async (context) => toSinglePage(await listStudentsNeedingAttention(context)),
    },
    {
      method: 'GET',
      path: '/students/:personId/profile',
      summary: "Read a student's flags, balance, attendance and excuses",
      permission: 'followUpStudents',
      handle: (context, { params }) => loadStudentProfile(context, params.personId),
    },
  ];
}
