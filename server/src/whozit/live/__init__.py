"""Live project status: PostgreSQL notifications relayed over Socket.IO."""
