import Backup from "~/scenes/Memos/Backup";
import Editor from "~/scenes/Memos/Editor";
import List from "~/scenes/Memos/List";
import Restore from "~/scenes/Memos/Restore";

export default [
  { name: "Memos", getComponent: () => List, title: "memos.title" },
  { name: "NewMemo", getComponent: () => Editor, title: "memos.write" },
  { name: "Memo", getComponent: () => Editor, title: "memos.editor.title" },
  { name: "MemoBackup", getComponent: () => Backup, title: "memos.backup.title" },
  { name: "MemoRestore", getComponent: () => Restore, title: "memos.restore.title" },
];
