export const sampleSale = {
  venue: {name: 'Café Noir', timezone: 'Europe/Berlin', currency: 'EUR'},
  at: '2027-01-09T00:30:00Z',
  number: '3F2A-91BC',
  lines: [
    {label: 'Men', quantity: 2, unitPriceCents: 2000},
    {label: 'Women', quantity: 1, unitPriceCents: 1000},
    {label: 'Nobody', quantity: 0, unitPriceCents: 500},
  ],
  promotion: {name: 'Half price', discountCents: 2500},
  totalCents: 2500,
  method: 'cash',
  cashier: 'Łucja Жукова',
  ticketCodes: ['7K3M9QXT2B4D6F8H'],
};
