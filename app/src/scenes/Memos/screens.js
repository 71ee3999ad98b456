import Backup from "~/scenes/Memos/Backup";
import Editor from "~/scenes/Memos/Editor";
import List from "~/scenes/Memos/List";
import Restore from "~/scenes/Memos/Restore";

export default [
  { name: "Memos", component: List, title: "memos.title" },
  { name: "NewMemo", component: Editor, title: "memos.write" },
  { name: "Memo", component: Editor, title: "memos.editor.title" },
  { name: "MemoBackup", component: Backup, title: "memos.backup.title" },
  { name: "MemoRestore", component: Restore, title: "memos.restore.title" },
];
