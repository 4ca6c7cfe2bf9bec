export const staff = {
  title: 'Staff',
  hint: 'Invites, roles and access',
  you: 'You',
  groups: {
    invited: 'Invited',
    active: 'On the staff',
    deactivated: 'Deactivated',
  },
  empty: {
    title: 'It’s just you so far',
    message:
      'Invite your door staff, hosts and servers. Each sees only their own part of the night.',
  },
  fields: {role: 'Role'},
  roles: {
    owner: 'Everything, including the venue and its managers.',
    manager: 'Set-up, events, refunds, reports, the door and staff.',
    door: 'Scans, checks in, counts, charges and prints.',
    host: 'Edits and checks in the guest list and reservations.',
    server: 'Sees the reservations assigned to them.',
    promoter: 'Fills their own guest list, within an allowance.',
  },
  invite: {
    title: 'Invite staff',
    emailHint: 'They get a link that works for 7 days.',
    submit: 'Send invite',
    sent: 'Invite sent to {{email}}',
    expired: 'Expired',
    expires: 'Link works until',
    resend: 'Resend invite',
    revoke: 'Revoke invite',
    revokeTitle: 'Revoke this invite?',
    revokeMessage: 'The link sent to {{email}} stops working.',
    revoked: 'Invite revoked',
  },
  member: {
    saved: 'Changes saved',
    lastOwner:
      'A venue needs an owner. Make someone else owner before you step down.',
    deactivate: 'Deactivate',
    deactivateTitle: 'Deactivate {{name}}?',
    deactivateMessage:
      'They lose access at once, on every device. Their past work stays in the reports, and you can reactivate them.',
    deactivated: '{{name}} deactivated',
    reactivate: 'Reactivate',
    reactivateNamed: 'Reactivate {{name}}',
    reactivated: '{{name}} reactivated',
  },
};
