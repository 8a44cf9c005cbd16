/** Gives the result of the server's `startProductionServer` the inspectors of the fake server. */
export function addInspectors({ baseUrl, database, smtpServer, stop }) {
  async function listRecords(email) {
    const rows = await database.queryRows(
      `SELECT record_json FROM records JOIN accounts ON accounts.id = account_id
       WHERE email = $1 ORDER BY server_time`,
      [email],
    );
    return rows.map((row) => row.record_json);
  }

  return {
    baseUrl,
    getLatestCode: smtpServer.getLatestCode,
    listRecords,
    expireSessions: () => database.queryRows('DELETE FROM sessions'),
    stop,
  };
}

/** Starts the production server from Jest, with a temporary database and loopback SMTP. */
export async function startRealServer() {
  // The launcher uses `import.meta`, which Jest's loader lacks, so Node's own loader imports it.
  const requireWithNode = process.getBuiltinModule('node:module').createRequire(__filename);
  const { startProductionServer } = requireWithNode('../server/test/helpers/productionServer.js');
  return addInspectors(await startProductionServer());
}
