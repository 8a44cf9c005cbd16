// The server's helpers are ES modules that use `import.meta`, which a test runner's loader would
// compile to CommonJS, so Node's own loader imports them.
const requireWithNode = process.getBuiltinModule('node:module').createRequire(__filename);

/** The production server with a temporary database and loopback SMTP, inspected as the fake is. */
export async function startRealServer(settings) {
  const { startProductionServer } = requireWithNode('../server/test/helpers/productionServer.js');
  const { baseUrl, database, smtpServer, stop } = await startProductionServer(settings);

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
