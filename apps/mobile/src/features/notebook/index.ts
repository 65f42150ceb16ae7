export { NotebookLayout } from './NotebookLayout';
