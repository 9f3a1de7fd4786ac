-- Gives each record the integer key that FTS5 needs. VACUUM may change an implicit rowid.
-- parent_id is the class of a block, and the folder of every other record.
CREATE TABLE search_documents (
  id integer PRIMARY KEY,
  record_id text NOT NULL UNIQUE,
  type text NOT NULL,
  parent_id text NOT NULL
);
--> statement-breakpoint
-- Without the prefix indexes, the first two letters typed would each merge thousands of words.
CREATE VIRTUAL TABLE search_index USING fts5(
  text,
  tokenize = 'unicode61 remove_diacritics 2',
  prefix = '1 2'
);
--> statement-breakpoint
-- FTS5 keeps the words of a deleted row until its segments are merged, so this requests a merge.
CREATE TRIGGER search_documents_delete AFTER DELETE ON search_documents BEGIN
  DELETE FROM search_index WHERE rowid = old.id;
  INSERT INTO device_values (key, value) VALUES ('searchIndexHasPurgedText', 'true')
    ON CONFLICT DO NOTHING;
END;
--> statement-breakpoint
INSERT INTO search_documents (record_id, type, parent_id)
  SELECT id, 'folder', id FROM folders;
--> statement-breakpoint
INSERT INTO search_index (rowid, text)
  SELECT search_documents.id, folders.name
  FROM folders JOIN search_documents ON record_id = folders.id;
--> statement-breakpoint
CREATE TRIGGER folders_search_insert AFTER INSERT ON folders BEGIN
  INSERT INTO search_documents (record_id, type, parent_id) VALUES (new.id, 'folder', new.id);
  INSERT INTO search_index (rowid, text)
    VALUES (last_insert_rowid(), new.name);
END;
--> statement-breakpoint
CREATE TRIGGER folders_search_update AFTER UPDATE OF name ON folders BEGIN
  UPDATE search_index SET text = new.name
    WHERE rowid = (SELECT id FROM search_documents WHERE record_id = new.id)
    AND text IS NOT new.name;
END;
--> statement-breakpoint
CREATE TRIGGER folders_search_delete AFTER DELETE ON folders BEGIN
  DELETE FROM search_documents WHERE record_id = old.id;
END;
--> statement-breakpoint
INSERT INTO search_documents (record_id, type, parent_id)
  SELECT id, 'classEntry', folder_id FROM class_entries;
--> statement-breakpoint
INSERT INTO search_index (rowid, text)
  SELECT search_documents.id, class_entries.title
  FROM class_entries JOIN search_documents ON record_id = class_entries.id;
--> statement-breakpoint
CREATE TRIGGER class_entries_search_insert AFTER INSERT ON class_entries BEGIN
  INSERT INTO search_documents (record_id, type, parent_id) VALUES (new.id, 'classEntry', new.folder_id);
  INSERT INTO search_index (rowid, text)
    VALUES (last_insert_rowid(), new.title);
END;
--> statement-breakpoint
CREATE TRIGGER class_entries_search_update AFTER UPDATE OF title ON class_entries BEGIN
  UPDATE search_index SET text = new.title
    WHERE rowid = (SELECT id FROM search_documents WHERE record_id = new.id)
    AND text IS NOT new.title;
END;
--> statement-breakpoint
CREATE TRIGGER class_entries_search_move AFTER UPDATE OF folder_id ON class_entries BEGIN
  UPDATE search_documents SET parent_id = new.folder_id WHERE record_id = new.id;
END;
--> statement-breakpoint
CREATE TRIGGER class_entries_search_delete AFTER DELETE ON class_entries BEGIN
  DELETE FROM search_documents WHERE record_id = old.id;
END;
--> statement-breakpoint
INSERT INTO search_documents (record_id, type, parent_id)
  SELECT id, 'block', class_id FROM blocks;
--> statement-breakpoint
INSERT INTO search_index (rowid, text)
  SELECT search_documents.id, concat_ws(char(10), blocks.content ->> '$.caption', blocks.content ->> '$.plain')
  FROM blocks JOIN search_documents ON record_id = blocks.id;
--> statement-breakpoint
CREATE TRIGGER blocks_search_insert AFTER INSERT ON blocks BEGIN
  INSERT INTO search_documents (record_id, type, parent_id) VALUES (new.id, 'block', new.class_id);
  INSERT INTO search_index (rowid, text)
    VALUES (last_insert_rowid(), concat_ws(char(10), new.content ->> '$.caption', new.content ->> '$.plain'));
END;
--> statement-breakpoint
CREATE TRIGGER blocks_search_update AFTER UPDATE OF content ON blocks BEGIN
  UPDATE search_index SET text = concat_ws(char(10), new.content ->> '$.caption', new.content ->> '$.plain')
    WHERE rowid = (SELECT id FROM search_documents WHERE record_id = new.id)
    AND text IS NOT concat_ws(char(10), new.content ->> '$.caption', new.content ->> '$.plain');
END;
--> statement-breakpoint
CREATE TRIGGER blocks_search_move AFTER UPDATE OF class_id ON blocks BEGIN
  UPDATE search_documents SET parent_id = new.class_id WHERE record_id = new.id;
END;
--> statement-breakpoint
CREATE TRIGGER blocks_search_delete AFTER DELETE ON blocks BEGIN
  DELETE FROM search_documents WHERE record_id = old.id;
END;
--> statement-breakpoint
INSERT INTO search_documents (record_id, type, parent_id)
  SELECT id, 'agendaItem', folder_id FROM agenda_items;
--> statement-breakpoint
INSERT INTO search_index (rowid, text)
  SELECT search_documents.id, agenda_items.title
  FROM agenda_items JOIN search_documents ON record_id = agenda_items.id;
--> statement-breakpoint
CREATE TRIGGER agenda_items_search_insert AFTER INSERT ON agenda_items BEGIN
  INSERT INTO search_documents (record_id, type, parent_id) VALUES (new.id, 'agendaItem', new.folder_id);
  INSERT INTO search_index (rowid, text)
    VALUES (last_insert_rowid(), new.title);
END;
--> statement-breakpoint
CREATE TRIGGER agenda_items_search_update AFTER UPDATE OF title ON agenda_items BEGIN
  UPDATE search_index SET text = new.title
    WHERE rowid = (SELECT id FROM search_documents WHERE record_id = new.id)
    AND text IS NOT new.title;
END;
--> statement-breakpoint
CREATE TRIGGER agenda_items_search_move AFTER UPDATE OF folder_id ON agenda_items BEGIN
  UPDATE search_documents SET parent_id = new.folder_id WHERE record_id = new.id;
END;
--> statement-breakpoint
CREATE TRIGGER agenda_items_search_delete AFTER DELETE ON agenda_items BEGIN
  DELETE FROM search_documents WHERE record_id = old.id;
END;
