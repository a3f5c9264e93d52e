export { CategoryForm } from './components/CategoryForm';
export { CategoryList } from './components/CategoryList';
export { CategoryStrip } from './target/CategoryStrip';
export { FormattedName } from './components/FormattedName';
export { FormerTemplates } from './components/FormerTemplates';
export { NewCategoryButton } from './components/NewCategoryButton';
export { fitName } from './result/fitName';
export { ResultPanel } from './result/ResultPanel';
export { templateOf, type Category, type Target } from './domain/category';
export { moveCategory, removeCategory } from './domain/savedCategories';
export {
  useCategories,
  useCategoriesLoaded,
  useChangeCategories,
  useTemplates,
} from './hooks/useCategories';
