import { isApiError, type Project, type ProjectStatusEvent } from '@whozit/api-client';
import { createStore } from 'zustand';

import { applyExpiry } from '@/lib/expiry';
import { isInProgress, isProcessing } from '@/lib/project-status';
import { pruneProjectFiles, removeProjectFiles } from '@/services/media/private-files';
import type { Services } from '@/services/services';
import { defineUserRecord } from '@/services/user-records';

import { requireUserId, type SessionStore } from './session-store';

const projectsRecord = defineUserRecord<Project[]>('projects.v1');

interface ProjectsState {
  /** Newest first. */
  projects: Project[];
  /** True once `projects` holds the cached or the server's list. */
  isLoaded: boolean;
  hasLoadError: boolean;
  restoreProjects: () => Promise<void>;
  /** Never rejects; a failure keeps the rows and sets `hasLoadError`. */
  refreshProjects: () => Promise<void>;
  /** Rejects with `ApiError`; on `not_found` the row is removed first. */
  refreshProject: (projectId: string) => Promise<Project>;
  upsertProject: (project: Project) => void;
  applyStatusEvent: (event: ProjectStatusEvent) => void;
  /** Deletes the project on the server, then its row and local files. */
  deleteProject: (projectId: string) => Promise<void>;
}

export function createProjectsStore(
  { api, media }: Pick<Services, 'api' | 'media'>,
  session: SessionStore,
) {
  return createStore<ProjectsState>()((set, get) => {
    // For each list request in flight, the ids whose local row is newer than its response.
    const changedIdSets = new Set<Set<string>>();
    const deletedIds = new Set<string>();

    const findProject = (projectId: string) => get().projects.find(({ id }) => id === projectId);

    function setProjects(rows: Project[]): void {
      const now = new Date();
      const projects = rows.map((row) => applyExpiry(row, now));
      set({ projects: projects.sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt)) });
    }

    /** True for a response that the project's deletion or completion has overtaken. */
    function isStale({ id, status }: Project): boolean {
      const row = findProject(id);
      return deletedIds.has(id) || (!!row && !isInProgress(row.status) && isInProgress(status));
    }

    /** Replaces one row, or removes it when `project` is null. */
    function replaceProject(projectId: string, project: Project | null): void {
      const { userId } = session.getState();
      if (!userId || (project && isStale(project))) return;
      const previousStatus = findProject(projectId)?.status;
      changedIdSets.forEach((changedIds) => changedIds.add(projectId));
      const otherProjects = get().projects.filter(({ id }) => id !== projectId);
      setProjects(project ? [project, ...otherProjects] : otherProjects);

      // Progress changes many times a second and is not worth caching.
      const status = findProject(projectId)?.status;
      if (status !== previousStatus) void projectsRecord.write(userId, get().projects);
      if (!status || status === 'expired')
        removeProjectFiles(media.files, userId, projectId).catch(console.warn);
    }

    /** Stores the whole list, and removes the files of deleted and expired projects. */
    function replaceProjects(userId: string, rows: Project[]): void {
      if (session.getState().userId !== userId) return;
      setProjects(rows);
      set({ isLoaded: true });
      const { projects } = get();
      void projectsRecord.write(userId, projects);
      const retainedIds = projects.filter(({ status }) => status !== 'expired').map(({ id }) => id);
      pruneProjectFiles(media.files, userId, new Set(retainedIds)).catch(console.warn);
    }

    return {
      projects: [],
      isLoaded: false,
      hasLoadError: false,

      async restoreProjects() {
        const userId = requireUserId(session);
        const cachedProjects = await projectsRecord.read(userId);
        if (cachedProjects && !get().isLoaded) replaceProjects(userId, cachedProjects);
      },

      async refreshProjects() {
        const { userId } = session.getState();
        if (!userId) return;
        const changedIds = new Set<string>();
        changedIdSets.add(changedIds);
        try {
          const { projects } = await api.listProjects();
          replaceProjects(userId, [
            ...projects.filter(({ id }) => !changedIds.has(id)),
            ...get().projects.filter(({ id }) => changedIds.has(id)),
          ]);
          set({ hasLoadError: false });
        } catch (error) {
          if (isApiError(error, 'cancelled', 'unauthorized')) return;
          // Cached rows still expire while the server is unreachable.
          if (get().isLoaded) replaceProjects(userId, get().projects);
          set({ hasLoadError: true });
        } finally {
          changedIdSets.delete(changedIds);
        }
      },

      async refreshProject(projectId) {
        try {
          const project = await api.getProject(projectId);
          replaceProject(projectId, project);
          return project;
        } catch (error) {
          if (isApiError(error, 'not_found')) replaceProject(projectId, null);
          throw error;
        }
      },

      upsertProject: (project) => replaceProject(project.id, project),

      applyStatusEvent({ id, status, progress }) {
        const project = findProject(id);
        if (!project || !isProcessing(project.status)) return;
        // A final status brings a result or a failure code, which the event does not carry.
        if (isProcessing(status)) replaceProject(id, { ...project, status, progress });
        else
          get()
            .refreshProject(id)
            .catch(() => undefined);
      },

      async deleteProject(projectId) {
        try {
          await api.deleteProject(projectId);
        } catch (error) {
          if (!isApiError(error, 'not_found')) throw error;
        }
        deletedIds.add(projectId);
        replaceProject(projectId, null);
      },
    };
  });
}

export type ProjectsStore = ReturnType<typeof createProjectsStore>;
